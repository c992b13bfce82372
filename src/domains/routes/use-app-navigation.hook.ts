import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './route-params';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
