/** Scopes Jest queries to one Section of a page. */
import { screen, within } from '@testing-library/react-native';
import Section from '../../src/components/common/Section';

export async function findSection(title) {
  let element = await screen.findByRole('heading', { name: title });
  while (element.type !== Section) {
    element = element.parent;
  }
  return within(element);
}
