import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';

const CONFIG = { devInfo: { stylingPrinciples: false } };

/** The slider and the toggle need this above them. */
export function UiProvider({ children }: { children: ReactNode }) {
  return <HeroUINativeProviderRaw config={CONFIG}>{children}</HeroUINativeProviderRaw>;
}
