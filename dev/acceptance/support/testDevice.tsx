/** The device that tests hand to the app. It records what the app asks of it. */
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { version } from '../../../mobile/package.json';
import type {
  CalendarEvent,
  DateTimePromptProps,
  Device,
  MapCanvasProps,
  Question,
  Reminder,
  SocialButtonProps,
} from '../../../mobile/src/services/device/types';
import { MemoryFiles, type HandedFile } from '../../standIns/memoryFiles';
import { PhoneClock } from './phoneClock';

const WHOLE_WORLD = { north: 90, south: -90, east: 180, west: -180 };

/** Shows the whole world, with a button for each pin and person. */
function MapCanvas({
  communities = [],
  people = [],
  onAreaChange,
  onCommunityPress,
  onPersonPress,
}: MapCanvasProps): ReactElement {
  useEffect(() => onAreaChange?.(WHOLE_WORLD), [onAreaChange]);
  return (
    <View>
      {communities.map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={name}
          onPress={() => onCommunityPress?.(id)}
        />
      ))}
      {people.map(({ id, displayName }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={displayName}
          onPress={() => onPersonPress?.(id)}
        />
      ))}
    </View>
  );
}

function SocialButton({ provider, onPress }: SocialButtonProps): ReactElement {
  return <Pressable role="button" aria-label={`Sign in with ${provider}`} onPress={onPress} />;
}

function record<Entry>(entries: Entry[], entry: Entry): Promise<void> {
  entries.push(entry);
  return Promise.resolve();
}

export class TestDevice implements Device {
  appVersion = version;
  token: string | null = null;
  /** What the user says to each question. */
  answersYes = true;
  /** What the user chooses in the date and time picker. */
  pickedTime: Date | null = null;
  reminders: Reminder[] = [];
  tapReminder?: (hangId: string) => void;
  readonly questions: Question[] = [];
  readonly handedFiles: HandedFile[] = [];
  readonly calendarEvents: CalendarEvent[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  readonly crashes: unknown[] = [];
  readonly settingsVisits: Date[] = [];

  readonly clock = new PhoneClock();
  readonly files = new MemoryFiles((file) => this.handedFiles.push(file));
  MapCanvas: Device['MapCanvas'] = MapCanvas;
  social: Device['social'] = {
    providers: [],
    Button: SocialButton,
    signIn: () => Promise.resolve(null),
  };

  readonly addToCalendar: Device['addToCalendar'] = (event) => record(this.calendarEvents, event);
  readonly shareText: Device['shareText'] = (text) => record(this.sharedTexts, text);
  readonly openUrl: Device['openUrl'] = (url) => record(this.openedUrls, url);
  readonly openSettings: Device['openSettings'] = () =>
    record(this.settingsVisits, this.clock.now());
  readonly reportCrash: Device['reportCrash'] = (error) => void this.crashes.push(error);

  readonly tokenVault: Device['tokenVault'] = {
    read: () => Promise.resolve(this.token),
    write: (token) => this.remember({ token }),
    erase: () => this.remember({ token: null }),
  };

  readonly notifications: Device['notifications'] = {
    requestPermission: () => Promise.resolve(true),
    readDeviceToken: () => Promise.resolve(null),
    setReminders: (reminders) => this.remember({ reminders }),
    clear: () => this.remember({ reminders: [] }),
    show: () => Promise.resolve(),
    onTap: (listener) => {
      this.tapReminder = (hangId) => listener(`/h/${hangId}`);
      return () => delete this.tapReminder;
    },
  };

  readonly backgroundTask: Device['backgroundTask'] = {
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
  };

  readonly dialogs: Device['dialogs'] = {
    confirm: (question) => record(this.questions, question).then(() => this.answersYes),
    DateTimePrompt: ({ onChange, onClose }: DateTimePromptProps) => {
      useEffect(() => {
        if (this.pickedTime) onChange(this.pickedTime);
        onClose();
      }, []);
      return null;
    },
  };

  private remember(facts: Partial<TestDevice>): Promise<void> {
    Object.assign(this, facts);
    return Promise.resolve();
  }
}
