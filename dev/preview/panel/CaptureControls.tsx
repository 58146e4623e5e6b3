import type { ReactNode } from 'react';

export function CaptureControls({ services }: Window['pacemark']): ReactNode {
  const getText = (form: FormData) => String(form.get('text'));

  function shareAsOnAndroid(form: FormData): void {
    services.links.receive(`pacemark://share?text=${encodeURIComponent(getText(form))}`);
  }

  function shareAsOnIos(form: FormData): void {
    services.incomingShare.queueText(getText(form));
    services.lifecycle.setForeground(true);
  }

  return (
    <section>
      <h2>Share text to Pacemark</h2>
      <form>
        <input
          name="text"
          aria-label="Shared text"
          defaultValue="I am no bird; and no net ensnares me."
        />{' '}
        <button formAction={shareAsOnAndroid}>Android</button>
        <button formAction={shareAsOnIos}>iOS</button>
      </form>
    </section>
  );
}
