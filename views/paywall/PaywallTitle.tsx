import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Hero} from '../../components/Hero';
import {useIsShortWindow} from './useIsShortWindow';

interface PaywallTitleProps {
  title: string;
}

/** On a short window the brand mark gives its space to the content. */
export const PaywallTitle: FC<PaywallTitleProps> = ({title}) =>
  useIsShortWindow() ? (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  ) : (
    <Hero title={title} />
  );
