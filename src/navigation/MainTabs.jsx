import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {TabBar, useIsWideWindow} from '../design-system';
import {ChartNoAxesColumn, Contact, Files, ScanLine, Settings2} from '../design-system/icons';
import LeadsTab from '../features/leads/screens/LeadsTab';
import {useDocumentPrefetch} from '../features/materials';
import MaterialsScreen from '../features/materials/screens/MaterialsScreen';
import ScanScreen from '../features/scan/screens/ScanScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import TeamScreen from '../features/team/screens/TeamScreen';
import {ROUTES} from './routes';

const Tab = createBottomTabNavigator();

const createIconRenderer = Icon => props => <Icon color={props.color} size={props.size} />;
const TABS = [
  {name: ROUTES.LEADS, component: LeadsTab, titleKey: 'tabs.leads', icon: Contact},
  {name: ROUTES.SCAN, component: ScanScreen, titleKey: 'tabs.scan', icon: ScanLine},
  {name: ROUTES.MATERIALS, component: MaterialsScreen, titleKey: 'tabs.materials', icon: Files},
  {name: ROUTES.TEAM, component: TeamScreen, titleKey: 'tabs.team', icon: ChartNoAxesColumn},
  {name: ROUTES.SETTINGS, component: SettingsScreen, titleKey: 'tabs.settings', icon: Settings2},
];

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function MainTabs() {
  const {t} = useTranslation();
  const tabBarPosition = useIsWideWindow() ? 'left' : 'bottom';
  useDocumentPrefetch();
  return (
    <Tab.Navigator screenOptions={{headerShown: false, tabBarPosition}} tabBar={renderTabBar}>
      {TABS.map(({name, component, titleKey, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{title: t(titleKey), tabBarIcon: createIconRenderer(icon)}}
        />
      ))}
    </Tab.Navigator>
  );
}
