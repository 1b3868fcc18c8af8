import { extractCode } from '../../inbox/mail';
import { useObservable, useSimulation } from '../simulation-hooks';
import { PanelSection } from './controls';

const VISIBLE_MAIL_COUNT = 3;

export function InboxSection() {
  const mails = useObservable(useSimulation().state.mails);
  const visibleEntries = [...mails.entries()].slice(-VISIBLE_MAIL_COUNT).reverse();
  return (
    <PanelSection title="Inbox">
      {mails.length === 0 && <p className="panel-hint">Mail to any address arrives here.</p>}
      {visibleEntries.map(([index, mail]) => (
        <details key={index} className="panel-message">
          <summary>
            <strong>{mail.subject}</strong>
            <span className="panel-hint">To {mail.to}</span>
            <code>{extractCode(mail)}</code>
          </summary>
          {mail.text}
        </details>
      ))}
    </PanelSection>
  );
}
