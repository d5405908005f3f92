import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFormatter } from '../utils/DateFormatter';
import { InputSchemas } from '../utils/InputSchemas';
import { QuantityFormatter } from '../utils/QuantityFormatter';

import { useSettings } from './AccountContext';
import { useServices } from './ServicesContext';
import { useToday } from './TodayContext';
import { useRequiredContext } from './useRequiredContext';

interface Formatters {
  quantities: QuantityFormatter;
  dates: DateFormatter;
  inputSchemas: InputSchemas;
}

const FormatterContext = createContext<Formatters | null>(null);

/** Shares one set of formatters, because creating an `Intl` object is slow on Hermes. */
export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { clock, uses24HourClock } = useServices();
  const { language, units } = useSettings();
  const today = useToday();

  const formatters = useMemo(() => {
    const quantities = new QuantityFormatter(t, language, units);
    return {
      quantities,
      dates: new DateFormatter({ t, language, clock, today, is24Hour: uses24HourClock() }),
      inputSchemas: new InputSchemas(t, quantities),
    };
  }, [clock, language, t, today, units, uses24HourClock]);

  return <FormatterContext value={formatters}>{children}</FormatterContext>;
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
