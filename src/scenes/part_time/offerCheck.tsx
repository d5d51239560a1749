import {TFunction} from 'i18next';
import {ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../components/announcement';
import {Tinted} from '../../components/banner';
import {Card} from '../../components/card';
import {TextField} from '../../components/form/textField';
import {Icon, IconName} from '../../components/icon';
import {Txt} from '../../components/txt';
import {useWording} from '../../components/wording';
import {Period} from '../../models/workRule';
import {WorkBan} from '../../rules/workBans';
import {WorkWeek} from '../../rules/workHours';
import {
  judgeOffer,
  Offer,
  OFFER_RANGES,
  OfferPart,
  OfferVerdict,
} from '../../rules/workOffer';
import {layout} from '../../styles/layout';
import {Accent} from '../../styles/palette';
import {readNumber, TypedNumber} from '../../utils/typedText';

const DAYS = ['weekday', 'weekend'] as const;

const VERDICT_LOOKS: Record<
  OfferVerdict['kind'],
  {accent: Accent; icon: IconName}
> = {
  within: {accent: 'ok', icon: 'check-circle'},
  over: {accent: 'urgent', icon: 'alert'},
  atLeastOver: {accent: 'urgent', icon: 'alert'},
  unknown: {accent: 'prepare', icon: 'help-circle'},
  notPermitted: {accent: 'urgent', icon: 'cancel'},
};

function headlineOf(verdict: OfferVerdict, t: TFunction): string {
  if ('over' in verdict) {
    return t(`work.offer.${verdict.kind}`, {count: verdict.over});
  }
  return verdict.kind === 'within'
    ? t('work.offer.within')
    : t(`work.answer.${verdict.kind}`);
}

function describePart({days, hours, over}: OfferPart, t: TFunction): string {
  const result =
    over === null
      ? t('work.answer.unknown')
      : over > 0
        ? t('work.offer.over', {count: over})
        : t('work.offer.partWithin');
  return t('work.offer.part', {
    days: t(`work.offer.days.${days}`),
    hours,
    result,
  });
}

function Verdict({
  verdict,
  offer,
  period,
}: {
  verdict: OfferVerdict;
  offer: Offer;
  period: Period;
}): ReactElement {
  const {t} = useWording();
  const {accent, icon} = VERDICT_LOOKS[verdict.kind];
  const lines =
    verdict.kind === 'notPermitted'
      ? []
      : [
          t(
            period === 'vacation'
              ? 'work.offer.inVacation'
              : 'work.offer.inSemester',
          ),
          ...verdict.parts.map(part => describePart(part, t)),
          ...DAYS.filter(days => offer[days] === null).map(days =>
            t(`work.offer.notEntered.${days}`),
          ),
          ...(verdict.kind === 'within' ? [t('work.permitFirst')] : []),
        ];
  return (
    <Tinted testID="offer-result" accent={accent} style={layout.tightStack}>
      <View style={layout.topRow}>
        <Icon name={icon} ink={accent} />
        <Txt testID="offer-verdict" variant="heading" ink={accent} fill>
          {headlineOf(verdict, t)}
        </Txt>
      </View>
      {lines.map(line => (
        <Txt key={line} variant="caption">
          {line}
        </Txt>
      ))}
    </Tinted>
  );
}

const hoursOf = (typed: TypedNumber): number | null =>
  typed.kind === 'number' ? typed.value : null;

export function OfferCheck({
  week,
  period,
  bars,
}: {
  week: WorkWeek;
  period: Period;
  bars: WorkBan[];
}): ReactElement {
  const {t} = useWording();
  const [texts, setTexts] = useState({weekday: '', weekend: ''});
  const typed = {
    weekday: readNumber(texts.weekday, OFFER_RANGES.weekday),
    weekend: readNumber(texts.weekend, OFFER_RANGES.weekend),
  };
  const offer: Offer = {
    weekday: hoursOf(typed.weekday),
    weekend: hoursOf(typed.weekend),
  };
  const answerable =
    DAYS.some(days => offer[days] !== null) &&
    DAYS.every(days => typed[days].kind !== 'refused');
  const verdict = answerable ? judgeOffer(week, period, bars, offer) : null;
  useAnnouncement(verdict ? headlineOf(verdict, t) : undefined);
  return (
    <Card title={t('work.offer.title')} icon="briefcase-clock-outline">
      <Txt variant="caption" ink="muted">
        {t('work.offer.hint')}
      </Txt>
      {DAYS.map(days => {
        const entry = typed[days];
        return (
          <TextField
            key={days}
            kind="number"
            testID={`offer-${days}`}
            label={t(`work.offer.fields.${days}`)}
            value={texts[days]}
            error={
              entry.kind === 'refused'
                ? t(`work.offer.refused.${entry.cause}`, OFFER_RANGES[days])
                : undefined
            }
            onChange={text => setTexts({...texts, [days]: text})}
          />
        );
      })}
      <View aria-live="polite">
        {verdict && <Verdict verdict={verdict} offer={offer} period={period} />}
      </View>
    </Card>
  );
}
