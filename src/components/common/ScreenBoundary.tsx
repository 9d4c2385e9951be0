import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../global/hooks/useServices'
import Screen from './Screen'
import StateEmpty from './StateEmpty'

type Props = { children: ReactNode }

/** A screen that fails is reported, and leaves her the back arrow, the tabs and a retry. */
export default function ScreenBoundary({ children }: Props): ReactElement {
  const { t } = useTranslation()
  const { crashReports } = useServices()
  return (
    <ErrorBoundary
      onError={(error) => crashReports.record(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen title={t('common.appName')}>
          <StateEmpty
            icon={CircleAlert}
            title={t('common.screenFailed.title')}
            message={t('common.screenFailed.message')}
            action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
          />
        </Screen>
      )}>
      {children}
    </ErrorBoundary>
  )
}
