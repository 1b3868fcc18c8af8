export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function extractCode(mail: Mail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

/** Returns the code in the latest mail to `email`, if it has one. */
export function findMailedCode(mails: Mail[], email: string): string | undefined {
  const mail = mails.findLast(({ to }) => to === email);
  return mail && extractCode(mail);
}
