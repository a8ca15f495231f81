import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { version } from '../../mobile/package.json';
import { clock } from '../../mobile/src/services/device/clock';
import type { DateTimePromptProps, Device } from '../../mobile/src/services/device/types';
import type { HandedFile } from '../standIns/memoryFiles';
import { BrowserFiles } from './browserFiles';
import { SketchMap } from './SketchMap';

const TOKEN_KEY = 'stoopside.token';

function DateTimePrompt({ value, onChange }: DateTimePromptProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
    />
  );
}

function saveFile({ name, content }: HandedFile): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  }).click();
}

function explain(message: string): Promise<void> {
  return Promise.resolve(alert(message));
}

export const browserDevice: Device = {
  appVersion: version,
  clock,
  tokenVault: {
    read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    write: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    erase: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  dialogs: {
    confirm: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
    DateTimePrompt,
  },
  files: new BrowserFiles(saveFile),
  notifications: {
    requestPermission: () => Promise.resolve(true),
    setReminders: () => Promise.resolve(),
    clear: () => Promise.resolve(),
    show: () => Promise.resolve(),
    onTap: () => () => undefined,
    readDeviceToken: () => Promise.resolve(null),
  },
  backgroundTask: { register: () => Promise.resolve(), unregister: () => Promise.resolve() },
  social: { providers: [], Button: () => null, signIn: () => Promise.resolve(null) },
  MapCanvas: SketchMap,
  addToCalendar: ({ title }) => explain(`A phone would open its calendar with “${title}”.`),
  shareText: (text) => explain(`A phone would share:\n\n${text}`),
  openUrl: (url) => Promise.resolve(void open(url, '_blank', 'noopener')),
  openSettings: () => explain('Allow location for this page in your browser, then reload it.'),
  reportCrash: console.error,
};
