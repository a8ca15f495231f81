/** What an entry point hands to the app: the parts that exist only on a phone. */
import type {
  Area,
  Community,
  Position,
  SocialProvider,
  SocialSignInInput,
  VisiblePerson,
} from '@stoopside/contract';
import type { ComponentType } from 'react';
import type { FileService } from './files/types';
import type { BackgroundTask, Notifications } from './notificationTypes';

export type { Download, FileService, Transfer } from './files/types';
export type { Notifications, Reminder } from './notificationTypes';

export interface Device {
  appVersion: string;
  clock: Clock;
  tokenVault: TokenVault;
  dialogs: Dialogs;
  files: FileService;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  social: SocialSignIn;
  /** Null on an Android build with no map key, where mounting a map would crash. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  /** Opens the calendar's own editor. Android never says whether the event was saved. */
  addToCalendar: (event: CalendarEvent) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Opens a web address in the browser, or a `mailto:` one in the mail app. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  reportCrash: (error: unknown) => void;
}

export interface Clock {
  now: () => Date;
  /** Runs the callback once after the delay. Returns a function that cancels it. */
  after: (delayMs: number, callback: () => void) => () => void;
}

export interface TokenVault {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  erase: () => Promise<void>;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface Dialogs {
  /** A dismissal means no. */
  confirm: (question: Question) => Promise<boolean>;
  /** Asks for a date and time for as long as it is mounted. */
  DateTimePrompt: ComponentType<DateTimePromptProps>;
}

export interface DateTimePromptProps {
  value: Date;
  /** Android's time dialog ignores both bounds, so the form checks the answer too. */
  minimum: Date;
  maximum: Date;
  onChange: (value: Date) => void;
  /** Android's dialogs have closed. The iOS picker sits in the form and never calls this. */
  onClose: () => void;
}

export interface SocialCredential extends SocialSignInInput {
  /** Offered in Profile setup. Apple gives it only once. */
  name: string | null;
}

export interface SocialButtonProps {
  provider: SocialProvider;
  onPress: () => void;
}

export interface SocialSignIn {
  /** Those that this build is configured for, on this platform. */
  providers: SocialProvider[];
  /** The provider's own branded button. */
  Button: ComponentType<SocialButtonProps>;
  /** Null when the user backs out. */
  signIn: (provider: SocialProvider) => Promise<SocialCredential | null>;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  place: string | null;
  note: string | null;
}

export interface MapCanvasProps {
  /** The map starts here, and moves whenever it is given a new object. Null shows the world. */
  focus: Position | null;
  communities?: Community[];
  people?: VisiblePerson[];
  /** A community's spot and radius while they are being chosen. */
  spot?: Position & { radiusM: number };
  showsOwnPosition?: boolean;
  /** False while another screen or tab covers the map. */
  isInView?: boolean;
  /** Called when the map is first ready, and after each move. */
  onAreaChange?: (area: Area) => void;
  onCommunityPress?: (communityId: string) => void;
  onPersonPress?: (userId: string) => void;
  onMapPress?: (position: Position) => void;
}
