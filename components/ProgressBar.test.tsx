import {render, screen} from '@testing-library/react-native';
import {ProgressBar} from './ProgressBar';

it.each([
  [0.5, 50],
  [NaN, 0],
  [Infinity, 100],
])('shows the fraction %s as %s percent', (fraction, now) => {
  render(<ProgressBar fraction={fraction} accessibilityLabel="Loading" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now});
});
