export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function findMailedCode(mail: Mail): string | undefined {
  return /\b\d{6,8}\b/.exec(mail.text)?.[0];
}
