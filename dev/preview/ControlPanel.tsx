import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { MINUTE_MS } from '@/domain/time';

import demoSite from '../demoSite.json';
import { FAULT_LABELS, type Fault } from '../fakes/FaultyApiClient';
import logins from '../logins.json';
import type { PreviewControls } from './controls';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input type="checkbox" defaultChecked={isOn} onChange={(e) => onChange(e.target.checked)} />
      {label}
    </label>
  );
}

interface TextCommandProps {
  label: string;
  example: string;
  onSubmit(text: string): void;
}

function TextCommand({ label, example, onSubmit }: TextCommandProps): ReactElement {
  const [text, setText] = useState(example);
  return (
    <div>
      <input aria-label={`${label} text`} value={text} onChange={(e) => setText(e.target.value)} />{' '}
      <button onClick={() => onSubmit(text)}>{label}</button>
    </div>
  );
}

/** Notifications and shared files, which a phone would show outside the app. */
function DeviceOutput({ device }: PreviewControls): ReactElement {
  const [lines, setLines] = useState<ReactNode[]>([]);
  useEffect(() => {
    const addLine = (line: ReactNode): void => setLines((previous) => [...previous, line]);
    const subscriptions = [
      device.notifications.subscribe(({ title, body }) => addLine(`${title}: ${body}`)),
      device.sharing.subscribe(({ bytes, mimeType, fileName, channel }) => {
        const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
        addLine(
          <a href={url} download={fileName}>
            {fileName} ({channel})
          </a>,
        );
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [device]);
  return (
    <Group title="Notifications and shared files">
      {lines.length === 0 ? 'None yet' : lines.map((line, index) => <div key={index}>{line}</div>)}
    </Group>
  );
}

function setPermissions({ device }: PreviewControls, isGranted: boolean): void {
  device.location.permission = isGranted ? 'granted' : 'denied';
  device.camera.permission = device.location.permission;
  device.speech.startError = isGranted ? null : 'denied';
}

function setStorageFailing({ device }: PreviewControls, isFailing: boolean): void {
  device.storage.isFailing = isFailing;
}

export function ControlPanel({ controls }: { controls: PreviewControls }): ReactElement {
  const { device, network } = controls;
  const musterAlert = { type: 'muster', projectId: demoSite.projectId, musterId: '' } as const;

  function skipFiveMinutes(): void {
    controls.advanceClock(5 * MINUTE_MS);
    device.location.setPosition(device.location.position);
  }

  return (
    <details open={window.innerWidth > 780}>
      <summary>Preview controls</summary>
      <Group title="Demo logins">
        {logins.map(({ role, username, password }) => (
          <div key={username}>
            <b>{role}</b> {username} / {password}
          </div>
        ))}
      </Group>
      <Group title="Phone and network">
        <Toggle
          label="Signal"
          isOn={device.connectivity.isConnected}
          onChange={controls.setConnected}
        />
        <Toggle label="Permissions" isOn onChange={(isOn) => setPermissions(controls, isOn)} />
        <Toggle
          label="Disk full"
          isOn={false}
          onChange={(isOn) => setStorageFailing(controls, isOn)}
        />
        <label>
          Server fault{' '}
          <select onChange={({ target }) => network.setFault(target.value as Fault)}>
            {Object.entries(FAULT_LABELS).map(([fault, label]) => (
              <option key={fault} value={fault}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </Group>
      <Group title="Position">
        {Object.entries({ ...demoSite.positions, 'No fix': null }).map(([label, position]) => (
          <button key={label} onClick={() => device.location.setPosition(position)}>
            {label}
          </button>
        ))}
        <button onClick={skipFiveMinutes}>Stay 5 minutes</button>
      </Group>
      <Group title="Camera, microphone and links">
        <TextCommand
          label="Show QR code"
          example="T-0877"
          onSubmit={(code) => device.camera.codes.emit(code)}
        />
        <TextCommand
          label="Speak"
          example="show me work pack 62"
          onSubmit={(text) => device.speech.speak(text)}
        />
        <TextCommand
          label="Open link"
          example="putlog://timesheets"
          onSubmit={(url) => device.links.emit(url)}
        />
        <button onClick={() => device.push.emit(musterAlert)}>Push a muster alert</button>
      </Group>
      <DeviceOutput {...controls} />
    </details>
  );
}
