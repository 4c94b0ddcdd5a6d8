import { useEffect, useRef, useState } from 'react';
import type { ScheduledNotification } from '../fakes/createFakeNotifier';
import { SCENARIO_NAMES } from '../scenarios/buildScenario';

const POLL_INTERVAL_MS = 500;

type PreviewShellProps = { initialQuery: string };

/** The wide-window layout: the app in a phone frame, beside the toolbar. */
export const PreviewShell = ({ initialQuery }: PreviewShellProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frame, setFrame] = useState({
    loadCount: 0,
    parameters: new URLSearchParams(initialQuery),
  });
  const [reminders, setReminders] = useState<ScheduledNotification[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setReminders(
          frameRef.current?.contentWindow?.previewServices?.notifier.getScheduled() ?? [],
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const reloadFrame = (name: string, value: string) => {
    const parameters = new URLSearchParams(frame.parameters);
    parameters.delete('scenario');
    parameters.set(name, value);
    setFrame({ loadCount: frame.loadCount + 1, parameters });
  };

  const renderToggle = (label: string, name: string, onValue: string, offValue: string) => (
    <label>
      <input
        type="checkbox"
        checked={frame.parameters.get(name) === onValue}
        onChange={event => reloadFrame(name, event.target.checked ? onValue : offValue)}
      />
      {label}
    </label>
  );

  return (
    <main className="preview-shell">
      <iframe
        key={frame.loadCount}
        ref={frameRef}
        title="CoverTrail"
        src={`?insets&${frame.parameters}`}
      />
      <aside>
        <h1>CoverTrail preview</h1>
        <h2>Load a scenario</h2>
        <p>
          A scenario replaces the preview’s records. Start with Sample; Reset gives a fresh install.
        </p>
        <div className="buttons">
          {SCENARIO_NAMES.map(name => (
            <button key={name} onClick={() => reloadFrame('scenario', name)}>
              {name === 'empty' ? 'Reset' : name}
            </button>
          ))}
        </div>
        <h2>Phone settings</h2>
        {renderToggle('Deny notifications', 'notifications', 'denied', 'granted')}
        {renderToggle('Text at 200%', 'fontScale', '2', '1')}
        <h2>Scheduled reminders ({reminders.length})</h2>
        <p>
          {reminders.length > 0
            ? 'Click one to open it, as a tap on the notification would.'
            : 'Add an appeal or a follow-up to schedule one.'}
        </p>
        {reminders.map(({ id, date, title, body }) => (
          <button
            key={id}
            className="reminder"
            onClick={() =>
              frameRef.current?.contentWindow?.previewServices?.notifier.pressNotification(id)
            }
          >
            <small>{date.toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' })}</small>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </aside>
    </main>
  );
};
