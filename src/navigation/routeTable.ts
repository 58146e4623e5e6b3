import type { ComponentType } from 'react';

import type { ScreenProps } from '@/screens/ScreenProps';

/** The screens of one area. `path` is the deep link, after `pacemark://` or the server's origin. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof ReactNavigation.RootParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    path?: string;
  };
};
