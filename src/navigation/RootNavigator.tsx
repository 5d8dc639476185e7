import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasCompletedOnboarding } from '../hooks/useSettings';
import { ScreenOpeningProvider } from '../providers/ScreenOpeningProvider';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { UpcomingScreen } from '../screens/dashboard/UpcomingScreen';
import { DeliveriesScreen } from '../screens/deliveries/DeliveriesScreen';
import { DeliveryFormScreen } from '../screens/deliveries/DeliveryFormScreen';
import { FileCertificateScreen } from '../screens/inspections/FileCertificateScreen';
import { InspectionDetailScreen } from '../screens/inspections/InspectionDetailScreen';
import { InspectionEditScreen } from '../screens/inspections/InspectionEditScreen';
import { NewInspectionScreen } from '../screens/inspections/NewInspectionScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { AuditPackScreen } from '../screens/properties/AuditPackScreen';
import { PropertyDetailScreen } from '../screens/properties/PropertyDetailScreen';
import { PropertyFormScreen } from '../screens/properties/PropertyFormScreen';
import { InspectorScreen } from '../screens/search/InspectorScreen';
import { SearchGroupScreen } from '../screens/search/SearchGroupScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LandlordFormScreen } from '../screens/settings/LandlordFormScreen';
import { TemplateEditScreen } from '../screens/settings/TemplateEditScreen';
import { TemplatesScreen } from '../screens/settings/TemplatesScreen';
import { NewTenantScreen } from '../screens/units/NewTenantScreen';
import { UnitDetailScreen } from '../screens/units/UnitDetailScreen';
import { UnitFormScreen } from '../screens/units/UnitFormScreen';
import { DocumentViewerScreen } from '../screens/viewers/DocumentViewerScreen';
import { PhotoViewerScreen } from '../screens/viewers/PhotoViewerScreen';

import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

function renderPushedScreen({ children }: { children: ReactElement }): ReactElement {
  return <ScreenOpeningProvider>{children}</ScreenOpeningProvider>;
}

export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = useHasCompletedOnboarding();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {hasCompletedOnboarding ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}

      <Stack.Group screenLayout={renderPushedScreen}>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="SearchGroup" component={SearchGroupScreen} />
        <Stack.Screen name="Inspector" component={InspectorScreen} />
        <Stack.Screen name="Upcoming" component={UpcomingScreen} />
        <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
        <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
        <Stack.Screen name="InspectionEdit" component={InspectionEditScreen} />
        <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
        <Stack.Screen name="Deliveries" component={DeliveriesScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="AuditPack" component={AuditPackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>

      {/* Not native modals, which would cover the app's sheets and snackbar. */}
      <Stack.Group
        screenLayout={renderPushedScreen}
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: 250,
        }}
      >
        <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
        <Stack.Screen name="UnitForm" component={UnitFormScreen} />
        <Stack.Screen name="NewTenant" component={NewTenantScreen} />
        <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
        <Stack.Screen name="FileCertificate" component={FileCertificateScreen} />
        <Stack.Screen name="DeliveryForm" component={DeliveryFormScreen} />
        <Stack.Screen name="LandlordForm" component={LandlordFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
