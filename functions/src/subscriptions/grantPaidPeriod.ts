import {parseISO} from 'date-fns/parseISO';
import {object, string} from 'yup';
import {emailSchema} from '../../../domain/emailAddresses';
import {PLAN_IDS} from '../../../domain/subscription';
import type {BillingStatus} from '../../../domain/subscription';
import {getUsers} from '../shared/collections';
import {applySubscriptionEvent} from './applySubscriptionEvent';

const parseEndOfDay = (date: string): Date => parseISO(`${date}T23:59:59.999Z`);

const grantSchema = object({
  email: emailSchema,
  plan: string().required().oneOf(PLAN_IDS),
  until: string()
    .required()
    .test(
      'date',
      'until must be a date, as yyyy-MM-dd, that has not passed',
      date => parseEndOfDay(date).getTime() > Date.now(),
    ),
});

/** Gives an invoiced user access through the end of the UTC day `until`. */
export const grantPaidPeriod = async (
  options: unknown,
): Promise<BillingStatus> => {
  const {email, plan, until} = grantSchema.validateSync(options);
  const {docs} = await getUsers()
    .where('email', '==', email)
    .where('isDeleting', '==', false)
    .get();
  if (!docs[0]) {
    throw new Error(
      `${email} has no account; the user must sign in once first`,
    );
  }
  return applySubscriptionEvent(docs[0].id, {
    type: 'periodPaid',
    planId: plan,
    currentPeriodEnd: parseEndOfDay(until).getTime(),
    willRenew: false,
  });
};
