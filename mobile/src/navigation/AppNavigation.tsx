import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '../core/routes';
import { useSignInStatus } from '../core/signIn';
import { colors } from '../core/theme';
import { EnterCodeScreen, SignInScreen } from '../features/auth';
import { ChatFilesScreen, ChatPinsScreen, ChatScreen, ChooseChatScreen } from '../features/chat';
import {
  CommunityScreen,
  CommunitySettingsScreen,
  CreateCommunityScreen,
  EditCommunityScreen,
  EnterInviteScreen,
  InviteLinksScreen,
  JoinByInviteScreen,
  ManageMembersScreen,
  NewInviteScreen,
  ReviewReportsScreen,
} from '../features/communities';
import { FilesScreen } from '../features/files';
import {
  CancelHangScreen,
  CommunityHangs,
  CreateHangScreen,
  EditHangScreen,
  HangScreen,
  MyHangsScreen,
  TellGuestsScreen,
} from '../features/hangs';
import {
  DeleteAccountScreen,
  EditProfileScreen,
  HangsTogetherScreen,
  PersonScreen,
  PrivacyScreen,
  ProfileSetupScreen,
  SettingsScreen,
} from '../features/profile';
import { BlockedPeopleScreen, ReportScreen } from '../features/safety';
import { UpdatesScreen } from '../features/updates';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.canvas,
    border: colors.border,
    notification: colors.unread,
  },
};

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="Hang" component={HangScreen} />
    <Stack.Screen name="CreateHang" component={CreateHangScreen} />
    <Stack.Screen name="EditHang" component={EditHangScreen} />
    <Stack.Screen name="TellGuests" component={TellGuestsScreen} />
    <Stack.Screen name="CancelHang" component={CancelHangScreen} />
    <Stack.Screen name="MyHangs" component={MyHangsScreen} />
    <Stack.Screen name="Updates" component={UpdatesScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="ChatFiles" component={ChatFilesScreen} />
    <Stack.Screen name="ChatPins" component={ChatPinsScreen} />
    <Stack.Screen name="Files" component={FilesScreen} />
    <Stack.Screen name="ChooseChat" component={ChooseChatScreen} />
    <Stack.Screen name="Community">
      {(props) => <CommunityScreen {...props} HangsTab={CommunityHangs} />}
    </Stack.Screen>
    <Stack.Screen name="CreateCommunity" component={CreateCommunityScreen} />
    <Stack.Screen name="EditCommunity" component={EditCommunityScreen} />
    <Stack.Screen name="CommunitySettings" component={CommunitySettingsScreen} />
    <Stack.Screen name="InviteLinks" component={InviteLinksScreen} />
    <Stack.Screen name="NewInvite" component={NewInviteScreen} />
    <Stack.Screen name="ManageMembers" component={ManageMembersScreen} />
    <Stack.Screen name="ReviewReports" component={ReviewReportsScreen} />
    <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />
    <Stack.Screen name="JoinByInvite" component={JoinByInviteScreen} />
    <Stack.Screen name="Person" component={PersonScreen} />
    <Stack.Screen name="HangsTogether" component={HangsTogetherScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

/** The sign-in status picks the stack. */
export function AppNavigation(): ReactElement | null {
  const status = useSignInStatus();
  if (status === 'restoring') return null;

  return (
    <NavigationContainer theme={THEME}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {status === 'signedOut' && signedOutScreens}
          {status === 'needsProfile' && (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
          {status === 'ready' && signedInScreens}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
