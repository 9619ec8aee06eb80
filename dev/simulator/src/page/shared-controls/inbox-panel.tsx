import './inbox-panel.css';

import { Inbox } from 'lucide-react';
import type { ReactElement } from 'react';

import type { MailSnapshot } from '../../controls/control-types.ts';
import { CopyButton } from '../components/copy-button.tsx';
import { Panel } from '../components/panel.tsx';

interface InboxPanelProps {
  mail: MailSnapshot[];
}

export function InboxPanel({ mail }: InboxPanelProps): ReactElement {
  return (
    <Panel title="Inbox" icon={Inbox} className="inbox">
      {mail.length === 0 && (
        <p className="hint">
          Sign-in codes and alerts for every address arrive here.
        </p>
      )}
      <ul aria-live="polite">
        {mail.map(({ index, recipient, subject, text, code }) => (
          <li key={index}>
            <span>{recipient}</span>
            {code ? <CopyButton text={code} /> : <strong>{subject}</strong>}
            {index === mail.length - 1 && <p className="hint">{text}</p>}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
