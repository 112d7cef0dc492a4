import {
  StackActions,
  useNavigation,
  type StackActionType,
} from '@react-navigation/native';
import type { TabParamList } from './routes';

type OpenTab<Result> = <Name extends keyof TabParamList>(
  name: Name,
  params?: TabParamList[Name],
) => Result;

/** Returns the action that closes the stacked screens and shows a tab. */
export const createOpenTabAction: OpenTab<StackActionType> = (screen, params) =>
  StackActions.popTo('Tabs', { screen, params });

export function useOpenTab(): OpenTab<void> {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(createOpenTabAction(name, params));
}
