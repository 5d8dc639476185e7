import { AppError, isStorageFullError } from '../domain/errors';

import { t } from './translate';

interface ErrorDescription {
  title: string;
  message: string;
}

/** The one place that turns an error into user text. `fallback` describes unexpected errors. */
export function describeError(error: unknown, fallback?: ErrorDescription): ErrorDescription {
  if (isStorageFullError(error)) {
    return { title: t('errors.storageFull.title'), message: t('errors.storageFull.message') };
  }
  if (error instanceof AppError) {
    return {
      title: t(`errors.${error.code}.title`),
      message: t(`errors.${error.code}.message`, { replace: error.values }),
    };
  }
  return (
    fallback ?? { title: t('errors.unexpected.title'), message: t('errors.unexpected.message') }
  );
}
