import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {EditReports} from '../components/edit';
import {AddExistingScreen} from '../screens/AddExistingScreen';
import {ArchivedItemsScreen} from '../screens/ArchivedItemsScreen';
import {AutomationScreen} from '../screens/AutomationScreen';
import {EditorScreen} from '../screens/EditorScreen';
import {FilesScreen} from '../screens/FilesScreen';
import {ItemScreen} from '../screens/ItemScreen';
import {LicencesScreen} from '../screens/LicencesScreen';
import {LinkScreen} from '../screens/LinkScreen';
import {MentionsScreen} from '../screens/MentionsScreen';
import {OverviewScreen} from '../screens/OverviewScreen';
import {PaywallScreen} from '../screens/PaywallScreen';
import {PrivacyScreen} from '../screens/PrivacyScreen';
import {ProjectSettingsScreen} from '../screens/ProjectSettingsScreen';
import {SavedViewsScreen} from '../screens/SavedViewsScreen';
import {SearchScreen} from '../screens/SearchScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SprintScreen} from '../screens/SprintScreen';
import {StandUpScreen} from '../screens/StandUpScreen';
import {StatusUpdatesScreen} from '../screens/StatusUpdatesScreen';
import {TriageScreen} from '../screens/TriageScreen';
import {UpdateEditorScreen} from '../screens/UpdateEditorScreen';
import {useReceiptDelivery} from '../stores/automation';
import {useBackupRestoring} from '../stores/projectSetup/valueBackups';
import type {RootRoutes} from './routes';
import {RootScene} from './Scene';
import {Tabs} from './Tabs';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<RootRoutes>();

const inScene = ({children}: PropsWithChildren) => (
  <RootScene>{children}</RootScene>
);

export function RootStack() {
  useReceiptDelivery();
  useBackupRestoring();
  return (
    <>
      <Stack.Navigator screenLayout={inScene} screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="SavedViews" component={SavedViewsScreen} />
        <Stack.Screen name="Mentions" component={MentionsScreen} />
        <Stack.Screen name="Item" component={ItemScreen} />
        <Stack.Screen name="Files" component={FilesScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="AddExisting" component={AddExistingScreen} />
        <Stack.Screen name="Overview" component={OverviewScreen} />
        <Stack.Screen name="Sprint" component={SprintScreen} />
        <Stack.Screen name="StandUp" component={StandUpScreen} />
        <Stack.Screen name="StatusUpdates" component={StatusUpdatesScreen} />
        <Stack.Screen name="UpdateEditor" component={UpdateEditorScreen} />
        <Stack.Screen name="Triage" component={TriageScreen} />
        <Stack.Screen name="ArchivedItems" component={ArchivedItemsScreen} />
        <Stack.Screen
          name="ProjectSettings"
          component={ProjectSettingsScreen}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Automation" component={AutomationScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
      <EditReports />
    </>
  );
}
