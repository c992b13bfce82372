import type { ComponentType, ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hasRole } from '@/domains/members/member-roles';
import type { StackParams } from '@/domains/routes/route-params';
import type { ScreenRoute } from '@/domains/routes/screen-route';
import { useSessionStore } from '@/domains/session/session.store';
import type { MemberRole } from '@/infrastructure/api/generated';
import { screenRoutes } from './screen-routes';
import { useDismissSheetsOnLink } from './use-dismiss-sheets-on-link.hook';

const Stack = createNativeStackNavigator<StackParams>();

function canOpenRoute({ access }: ScreenRoute, role: MemberRole | undefined): boolean {
  if (access === 'anyone') return true;
  if (access === 'signed_out') return role === undefined;
  return role !== undefined && hasRole({ role }, access);
}

export function StackNavigator(): ReactElement {
  const role = useSessionStore(({ isSignedIn, profile }) => (isSignedIn ? profile?.member.role : undefined));
  useDismissSheetsOnLink();
  return (
    // "lastUnhandled" opens a deep link after the sign-in that it required.
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
      {screenRoutes
        .filter((route) => canOpenRoute(route, role))
        .map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
    </Stack.Navigator>
  );
}
