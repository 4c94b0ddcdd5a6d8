import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Signpost from 'lucide-react-native/icons/signpost';
import type { NextStep } from '../../features/appeals/nextStep';
import type { PlanType } from '../../features/plans/plan';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';

const stepIcons: Record<NextStep, LucideIcon> = {
  finishAnswers: FilePenLine,
  buildLetter: FilePenLine,
  updateLetter: FilePenLine,
  confirmLetter: FileText,
  sendLetter: Send,
  awaitDecision: Hourglass,
  escalate: Signpost,
  buildNextLetter: FilePenLine,
  addApprovalDate: CalendarClock,
  renewApproval: CalendarClock,
  keepRecords: FileText,
  reopen: RotateCcw,
};

type NextStepBannerProps = { step: NextStep; planType: PlanType; onLogCall: () => void };

export const NextStepBanner = ({ step, planType, onLogCall }: NextStepBannerProps) => (
  <Banner
    icon={stepIcons[step]}
    title={t(`appeals.nextSteps.${step}.title`)}
    message={
      step === 'sendLetter' && planType === 'medicare_part_d'
        ? t('appeals.nextSteps.sendLetter.partDMessage')
        : t(`appeals.nextSteps.${step}.message`)
    }
    actions={
      step === 'awaitDecision' ? [{ label: t('appeals.actions.logCall'), onPress: onLogCall }] : []
    }
  />
);
