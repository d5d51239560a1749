import {useNavigation} from '@react-navigation/native';
import {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner} from '../../components/banner';
import {Button} from '../../components/button';
import {CallButton} from '../../components/callButton';
import {RowsCard} from '../../components/card';
import {WeekendWarning} from '../../components/dueLine';
import {MenuRow} from '../../components/menuRow';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {IMMIGRATION_LINE} from '../../models/contact';
import {useTracker} from '../../redux/hooks';
import {selectToday} from '../../redux/selectors';
import {Countdown, stayStatus} from '../../rules/deadlines';
import {layout} from '../../styles/layout';
import {Accent} from '../../styles/palette';
import {useTheme} from '../../styles/theme';
import {Ring} from './ring';
import {STATUS_LOOKS, StatusChip} from './statusChip';
import {Timeline} from './timeline';

const FULL_RING_DAYS = 365;
// Below this width the status no longer fits beside the ring.
const NARROWEST_ROW = 350;

function DaysRing({
  daysLeft,
  accent,
}: {
  daysLeft: number;
  accent: Accent;
}): ReactElement {
  const {t} = useWording();
  const word = t(daysLeft === 0 ? 'deadline.lastDay' : 'status.expired');
  return (
    <Ring share={daysLeft / FULL_RING_DAYS} accent={accent}>
      <View accessible>
        <Txt
          testID="expiry-days"
          variant={daysLeft > 0 ? 'figure' : 'heading'}
          ink={accent}
          centered
          maxFontSizeMultiplier={1.8}>
          {daysLeft > 0 ? daysLeft : word}
        </Txt>
        {daysLeft !== 0 && (
          <Txt variant="caption" ink="muted" centered>
            {daysLeft > 0
              ? t('home.daysUnit', {count: daysLeft})
              : t('home.daysAgo', {count: -daysLeft})}
          </Txt>
        )}
      </View>
    </Ring>
  );
}

export function ExpiryCard({countdown}: {countdown: Countdown}): ReactElement {
  const {t, spell} = useWording();
  const {largeText} = useTheme();
  const stacked = useWindowDimensions().width < NARROWEST_ROW || largeText;
  const navigation = useNavigation();
  const today = useTracker(selectToday);
  const status = stayStatus(countdown.date, today);
  return (
    <RowsCard>
      <View style={layout.cardBody}>
        <View style={stacked ? layout.centered : layout.row}>
          <DaysRing
            daysLeft={countdown.daysLeft}
            accent={STATUS_LOOKS[status].accent}
          />
          <View style={[styles.facts, stacked ? layout.column : layout.fill]}>
            <StatusChip status={status} />
            <View>
              <Txt variant="caption" ink="muted">
                {t('home.permittedUntil')}
              </Txt>
              <Txt testID="expiry-day" variant="label">
                {spell(countdown.date)}
              </Txt>
            </View>
          </View>
        </View>
        <WeekendWarning countdown={countdown} />
        {status === 'expired' ? (
          <>
            <Banner
              accent="urgent"
              icon="alert-octagon"
              text={t('home.expiredAdvice')}
            />
            <CallButton prominent number={IMMIGRATION_LINE} />
            <Button
              kind="secondary"
              label={t('home.enterNewExpiry')}
              onPress={() => navigation.navigate('Stay')}
            />
          </>
        ) : (
          <Timeline today={today} expiry={countdown.date} />
        )}
      </View>
      <MenuRow
        testID="open-extension"
        icon="calendar-clock"
        title={t(`home.extensionLink.${status}`)}
        onPress={() => navigation.navigate('Procedure', {id: 'extension'})}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  facts: {gap: 8},
});
