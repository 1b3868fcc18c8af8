import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface SystemSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The appearance of everything that the operating system draws on a phone. */
export function SystemSheet(props: SystemSheetProps) {
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div className="system-backdrop">
        <form className="system-sheet" action={props.onConfirm}>
          <h2>{props.title}</h2>
          {props.children}
          <div className="system-sheet-actions">
            <button type="button" onClick={props.onCancel}>
              {props.cancelLabel}
            </button>
            <button type="submit">{props.confirmLabel}</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
