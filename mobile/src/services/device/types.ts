/** What an entry point hands to the app: the parts that exist only on a phone. */
import type {
  Area,
  Attachment,
  Community,
  DeviceTokenInput,
  Position,
  SocialProvider,
  SocialSignInInput,
  VisiblePerson,
} from '@stoopside/contract';
import type { ComponentType } from 'react';

export interface Device {
  clock: Clock;
  tokenVault: TokenVault;
  dialogs: Dialogs;
  files: FileService;
  notifications: Notifications;
  social: SocialSignIn;
  /** Null on an Android build with no map key, where mounting a map would crash. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  /** Opens the calendar's own editor. Android never says whether the event was saved. */
  addToCalendar: (event: CalendarEvent) => Promise<void>;
  shareText: (text: string) => Promise<void>;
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

export interface Transfer {
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface Download extends Transfer {
  url: string;
  headers: Record<string, string>;
}

export interface FileService {
  sizeOf: (uri: string) => Promise<number>;
  /** Keeps a picked file under an id, safe from cache purges, until it is sent. */
  keep: (uri: string, id: string) => Promise<void>;
  /** Where a kept file is now. iOS moves the app's folders at each update. */
  keptUri: (id: string) => string;
  discard: (id: string) => Promise<void>;
  /** Adds a local file to a multipart form as its `file` part. */
  appendTo: (form: FormData, uri: string, mime: string) => Promise<void>;
  /** The address of an attachment's saved copy, if there is one. */
  findSaved: (attachment: Attachment) => Promise<string | null>;
  /** Saves a whole copy and returns its address. A failure leaves nothing behind. */
  download: (attachment: Attachment, download: Download) => Promise<string>;
  /** Opens the system viewer, or the share sheet if the phone has none for the type. */
  open: (uri: string, attachment: Attachment) => Promise<void>;
  share: (uri: string, attachment: Attachment) => Promise<void>;
  /** Deletes every kept, picked and saved file. */
  clear: () => Promise<void>;
}

export interface Reminder {
  hangId: string;
  title: string;
  body: string;
  at: Date;
}

export interface Notifications {
  /** Asks only if the user has never been asked. Returns whether notifications may be shown. */
  requestPermission: () => Promise<boolean>;
  /** Makes these the only scheduled reminders. Those in the past are left out. */
  setReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes scheduled reminders, and those already on show. */
  clear: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onReminderTap: (listener: (hangId: string) => void) => () => void;
  /** Null in a build without platform push credentials. */
  readDeviceToken: () => Promise<DeviceTokenInput | null>;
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
  /** Called when the map is first ready, and after each move. */
  onAreaChange?: (area: Area) => void;
  onCommunityPress?: (communityId: string) => void;
  onPersonPress?: (userId: string) => void;
  onMapPress?: (position: Position) => void;
}
