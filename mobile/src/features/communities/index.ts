export { CommunityHeading } from './components/CommunityHeading';
export { FindCommunityPrompt } from './components/FindCommunityPrompt';
export { NewHangsSwitch } from './components/NewHangsSwitch';
export { describeCommunity } from './describeCommunity';
export {
  listenForCommunityChanges,
  useFirstCommunity,
  useMyCommunities,
} from './hooks/useCommunities';
export { showCommunityChange } from './hooks/useCommunityActions';
export { CommunitiesScreen } from './screens/CommunitiesScreen';
export { CommunityScreen } from './screens/CommunityScreen';
export { CommunitySettingsScreen } from './screens/CommunitySettingsScreen';
export { CreateCommunityScreen } from './screens/CreateCommunityScreen';
export { EditCommunityScreen } from './screens/EditCommunityScreen';
export { EnterInviteScreen } from './screens/EnterInviteScreen';
export { InviteLinksScreen } from './screens/InviteLinksScreen';
export { JoinByInviteScreen } from './screens/JoinByInviteScreen';
export { ManageMembersScreen } from './screens/ManageMembersScreen';
export { NewInviteScreen } from './screens/NewInviteScreen';
export { ReviewReportsScreen } from './screens/ReviewReportsScreen';
