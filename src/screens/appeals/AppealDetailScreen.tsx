import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Appeal, isAppealOpen } from '../../features/appeals/appeal';
import {
  selectAppeal,
  selectAppealFollowUps,
  selectAppealLetters,
  selectAppealPrescription,
  selectTimeline,
} from '../../features/appeals/appealSelectors';
import { describeStanding } from '../../features/appeals/appealStanding';
import { useAppSelector } from '../../features/store/hooks';
import { selectToday } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Deferred } from '../../shared/ui/Deferred';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { AppealSummaryCard } from '../../widgets/appeals/AppealSummaryCard';
import { ContactCard } from '../../widgets/appeals/ContactCard';
import { DenialFactsCard } from '../../widgets/appeals/DenialFactsCard';
import { FollowUpSection } from '../../widgets/appeals/FollowUpSection';
import { LetterVersionList } from '../../widgets/appeals/LetterVersionList';
import { NextStepBanner } from '../../widgets/appeals/NextStepBanner';
import { StatusSheet } from '../../widgets/appeals/StatusSheet';
import { Timeline } from '../../widgets/appeals/Timeline';
import { ReminderBanner } from '../../widgets/reminders/ReminderBanner';
import { AppealMenu } from './AppealMenu';
import { MissingAppealScreen } from './MissingAppealScreen';
import { useAppealActions } from './useAppealActions';

type AppealDetailProps = { appeal: Appeal };

const AppealDetail = ({ appeal }: AppealDetailProps) => {
  const today = useAppSelector(selectToday);
  const prescription = useAppSelector(state => selectAppealPrescription(state, appeal));
  const letters = useAppSelector(state => selectAppealLetters(state, appeal.id));
  const followUps = useAppSelector(state => selectAppealFollowUps(state, appeal.id));
  const timeline = useAppSelector(state => selectTimeline(state, appeal.id));
  const [openSheet, setOpenSheet] = useState<'menu' | 'status' | null>(null);
  const actions = useAppealActions(appeal, () => setOpenSheet('status'));

  const closeSheet = () => setOpenSheet(null);
  const standing = describeStanding(appeal, prescription, today);
  const isOpen = isAppealOpen(appeal);
  const hasLetters = letters.length > 0;
  const letterAction = {
    label: t(hasLetters ? 'appeals.actions.editLetter' : 'appeals.actions.buildLetter'),
    onPress: actions.editLetter,
  };
  const statusAction = {
    label: t('appeals.actions.changeStatus'),
    onPress: actions.openStatusSheet,
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('appeals.detail.title')}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('common.actions.more')}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ScrollBody
        // A move resets the scroll offset, so that its result and the next step are in view.
        key={`${appeal.status}-${actions.nextStep}`}
        footer={
          <Button
            label={t(`appeals.nextSteps.${actions.nextStep}.action`)}
            onPress={actions.startNextStep}
            isBusy={actions.isShareSlow}
          />
        }
      >
        <AppealSummaryCard appeal={appeal} standing={standing} />
        <View style={styles.banners}>
          {standing.isOverdue && (
            <Banner
              icon={TriangleAlert}
              tone="error"
              title={t('appeals.detail.overdueTitle')}
              message={t('appeals.detail.overdueMessage')}
            />
          )}
          <NextStepBanner
            step={actions.nextStep}
            planType={appeal.planSnapshot.planType}
            onLogCall={() => actions.openCallLog()}
          />
          {isOpen && <ReminderBanner />}
        </View>

        {(isOpen || hasLetters) && (
          <>
            <SectionHeader
              title={t('appeals.detail.letters')}
              action={isOpen ? letterAction : undefined}
            />
            <LetterVersionList
              letters={letters}
              onOpen={actions.openLetter}
              onShare={actions.shareLetter}
            />
          </>
        )}

        <Deferred>
          <FollowUpSection
            appeal={appeal}
            followUps={followUps}
            today={today}
            onAdd={actions.addFollowUp}
          />

          <SectionHeader
            title={t('appeals.detail.timeline')}
            action={isOpen ? statusAction : undefined}
          />
          <Timeline entries={timeline} onOpenCall={actions.openCallLog} />

          <SectionHeader title={t('appeals.detail.contact')} />
          <ContactCard
            phone={appeal.planSnapshot.phone}
            onLogCall={actions.openCallLog}
            onMessagePrescriber={isOpen ? actions.messagePrescriber : undefined}
          />

          <SectionHeader
            title={t('appeals.detail.denial')}
            action={{ label: t('appeals.actions.editDenial'), onPress: actions.editDenial }}
          />
          <DenialFactsCard appeal={appeal} />
        </Deferred>
      </ScrollBody>

      {openSheet === 'menu' && (
        <AppealMenu
          appeal={appeal}
          hasLetters={hasLetters}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <StatusSheet appeal={appeal} onSelect={actions.startMove} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export const AppealDetailScreen = ({ route }: RootScreenProps<'AppealDetail'>) => {
  const appeal = useAppSelector(state => selectAppeal(state, route.params.appealId));
  return appeal ? <AppealDetail key={appeal.id} appeal={appeal} /> : <MissingAppealScreen />;
};

const styles = StyleSheet.create({
  banners: { gap: spacing.md, marginTop: spacing.md, marginHorizontal: spacing.md },
});
