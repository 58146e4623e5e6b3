import { type ReactNode, useEffect, useState } from 'react';

import {
  DEMO_EMAIL,
  EMPTY_EMAIL,
  findLink,
  type InboxMessage,
  listMessages,
  signIn,
} from '../../signIn';

const POLL_INTERVAL_MS = 1_500;
const URLS = { serverUrl: location.origin, standInsUrl: location.origin };

export function AccountControls({ services, runtime }: Window['pacemark']): ReactNode {
  const [messages, setMessages] = useState<InboxMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () => listMessages(URLS.standInsUrl).then(setMessages, console.warn),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const signInAs = async (email: string) => runtime.session.start(await signIn(URLS, email));
  const showMessage = ({ html }: InboxMessage) =>
    open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));

  return (
    <>
      <section>
        <h2>Test accounts</h2>
        <button onClick={() => signInAs(DEMO_EMAIL)}>Sign in as demo</button>
        <button onClick={() => signInAs(EMPTY_EMAIL)}>Sign in as empty</button>
      </section>
      <section>
        <h2>Inbox</h2>
        {messages.length === 0 && <p>Mail from the server appears here.</p>}
        {messages.slice(0, 3).map((message) => (
          <p key={message.text}>
            {message.to}: {message.subject}
            <br />
            <button onClick={() => services.links.receive(findLink(message) ?? '')}>
              Open link on the phone
            </button>{' '}
            <button onClick={() => showMessage(message)}>Read</button>
          </p>
        ))}
      </section>
    </>
  );
}
