import { createObservable, type Observable } from '../../observable';
import type { ShowSystemDialog, SystemDialog } from '../../stand-ins/system-dialog';

interface OpenDialog extends SystemDialog {
  close(isConfirmed: boolean): void;
}

export interface DialogHost {
  openDialog: Observable<OpenDialog | null>;
  /** Cancels any dialog that is already open. */
  showDialog: ShowSystemDialog;
}

export function createDialogHost(): DialogHost {
  const openDialog = createObservable<OpenDialog | null>(null);
  return {
    openDialog,
    showDialog: (dialog) =>
      new Promise((resolve) => {
        openDialog.get()?.close(false);
        openDialog.set({
          ...dialog,
          close(isConfirmed) {
            openDialog.set(null);
            resolve(isConfirmed);
          },
        });
      }),
  };
}
