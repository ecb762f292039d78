import {createIntl, createIntlCache} from 'react-intl';

/** The one formatter: views get it from `useIntl`, other code imports it. */
export const intl = createIntl(
  {locale: 'en', defaultLocale: 'en'},
  createIntlCache(),
);
