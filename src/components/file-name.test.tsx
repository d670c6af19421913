import { render, screen } from '@testing-library/react-native';

import { FileName } from './file-name';

test.each([
  ['IT01234567890_00142.xml.p7m', 'IT01234567890'],
  ['Contratto locazione.PDF.p7m', 'Contratto locazione'],
  ['Delibera n. 4 del 10.01.2027', 'Delibera n. 4 del 10.01.2027'],
])('lets %s shorten only within "%s"', async (name, prefix) => {
  await render(<FileName name={name} isSingleLine />);
  expect(screen.getByText(prefix).props.numberOfLines).toBe(1);
  expect(screen.getByLabelText(name)).toHaveTextContent(name);
});
