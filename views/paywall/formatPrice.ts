import {intl} from '../../i18n/intl';

export const formatPrice = (price: number, currency: string): string =>
  intl.formatNumber(price, {style: 'currency', currency});
