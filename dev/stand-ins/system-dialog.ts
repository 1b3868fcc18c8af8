export interface SystemDialog {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Shows a dialog in place of one of the operating system's. Resolves to true when confirmed. */
export type ShowSystemDialog = (dialog: SystemDialog) => Promise<boolean>;
