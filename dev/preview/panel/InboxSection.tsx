import {format} from 'date-fns/format';
import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {INVITE_LINK_PATTERN, SIGN_IN_CODE_PATTERN} from '../../devApi';
import type {InboxMessage} from '../../devApi';
import {devApi} from './devApiClient';

const POLL_INTERVAL_MS = 1000;

/** `null` while the dev server is unreachable. */
const useInboxMessages = (): InboxMessage[] | null => {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => devApi.listMessages({}).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages;
};

interface InboxSectionProps {
  onOpenLink: (url: string) => void;
}

export const InboxSection: FC<InboxSectionProps> = ({onOpenLink}) => {
  const messages = useInboxMessages();
  return (
    <section aria-label="Inbox" className="inbox">
      <h2>Inbox</h2>
      {messages === null && <p>Waiting for the dev server…</p>}
      {messages?.length === 0 && (
        <p>Sign-in codes and invites for every address arrive here.</p>
      )}
      {messages?.map(({id, to, subject, text, html, receivedAt}) => {
        const code = SIGN_IN_CODE_PATTERN.exec(subject)?.[0];
        const inviteLink = INVITE_LINK_PATTERN.exec(text)?.[0];
        return (
          <article key={id} className="column">
            <details>
              <summary>
                {subject}
                <p>
                  {to} · {format(receivedAt, 'HH:mm:ss')}
                </p>
              </summary>
              <iframe
                title={subject}
                sandbox=""
                loading="lazy"
                srcDoc={html ?? text}
              />
            </details>
            {code && (
              <button onClick={() => navigator.clipboard.writeText(code)}>
                Copy the code
              </button>
            )}
            {inviteLink && (
              <button onClick={() => onOpenLink(inviteLink)}>
                Open the invite in the app
              </button>
            )}
          </article>
        );
      })}
    </section>
  );
};
