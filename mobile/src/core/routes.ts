import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { HangType, Person } from '@stoopside/contract';
import type { OutgoingFile } from './outgoingFile';

export type TabRoutes = {
  Activity: undefined;
  Communities: undefined;
  Map: undefined;
  Chats: undefined;
  Crew: undefined;
  Profile: undefined;
};

export const COMMUNITY_TABS = ['chat', 'members', 'hangs'] as const;

/** Where someone was met, which decides who reads a report about them. */
export interface ReportLocation {
  communityId?: string;
  hangId?: string;
}

export type StackRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  Hang: { hangId: string; justPosted?: boolean };
  CreateHang:
    | {
        communityId?: string;
        type?: HangType;
        againFromId?: string;
        withCrew?: boolean;
        invitee?: Person;
      }
    | undefined;
  EditHang: { hangId: string };
  TellGuests: { hangId: string };
  CancelHang: { hangId: string };
  MyHangs: undefined;
  Updates: undefined;

  Chat: { chatId: string };
  ChatFiles: { chatId: string };
  ChooseChat: { file: OutgoingFile };
  Files: undefined;
  ChatPins: { chatId: string };

  Community: { communityId: string; tab?: (typeof COMMUNITY_TABS)[number] };
  CreateCommunity: undefined;
  EditCommunity: { communityId: string };
  CommunitySettings: { communityId: string };
  InviteLinks: { communityId: string };
  NewInvite: { communityId: string };
  ManageMembers: { communityId: string };
  ReviewReports: { communityId: string };
  EnterInvite: undefined;
  JoinByInvite: { code: string };

  Person: { userId: string } & ReportLocation;
  Report: { targetUserId: string; messageId?: string } & ReportLocation;
  HangsTogether: { userId: string; name: string };
  EditProfile: undefined;
  Settings: undefined;
  BlockedPeople: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The stack's navigation. From a tab, its actions rise to the stack by themselves. */
export function useStack(): Pick<
  NativeStackNavigationProp<StackRoutes>,
  'navigate' | 'goBack' | 'dispatch'
> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

export function useOpenTab(): (screen: keyof TabRoutes) => void {
  const stack = useStack();
  return (screen) => stack.navigate('Home', { screen }, { pop: true });
}
