import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../src/services/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('triggers %s feedback as %s', (feedback, expectedType) => {
  haptics.triggerFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
