import { type ComponentType, useState } from 'react';
import type { Appeal } from '../../features/appeals/appeal';
import { selectAppeal } from '../../features/appeals/appealSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectLocale, selectToday } from '../../features/store/selectors';
import type { CalendarDate } from '../../shared/calendarDate';
import { MissingAppealScreen } from './MissingAppealScreen';

export type AppealFormProps<Params = unknown> = {
  appeal: Appeal;
  params: Params;
  locale: string;
  today: CalendarDate;
};

/**
 * Makes a route of `Form`, which receives the appeal as it was when the route opened. Saving
 * changes the appeal, and the form must not change with it during the closing transition.
 */
export const createAppealFormScreen = <Params extends { appealId: string }>(
  Form: ComponentType<AppealFormProps<Params>>,
) =>
  function AppealFormScreen({ route: { params } }: { route: { params: Params } }) {
    const [appeal] = useState(useAppSelector(state => selectAppeal(state, params.appealId)));
    const locale = useAppSelector(selectLocale);
    const today = useAppSelector(selectToday);
    return appeal ? (
      <Form appeal={appeal} params={params} locale={locale} today={today} />
    ) : (
      <MissingAppealScreen />
    );
  };
