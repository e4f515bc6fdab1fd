import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics = {
  triggerFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
