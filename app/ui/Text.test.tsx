import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

beforeEach(() => jest.clearAllMocks());

test('an alert is announced when it appears', () => {
  render(<Text role="alert">Enter your email</Text>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter your email']]);
});

test('a live region is announced only when it changes', () => {
  render(<Text aria-live="polite">{28} days</Text>);
  screen.rerender(<Text aria-live="polite">{29} days</Text>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['29 days']]);
});
