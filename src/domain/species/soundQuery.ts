/** Decides whether Xeno-canto covers a species: birds, land mammals, frogs and grasshoppers. */
import type { SpeciesProfile } from '../../types/speciesProfile';

const RECORDED_ORDERS = ['Anura', 'Orthoptera'];

export function getSoundQuery({
  scientificName,
  type,
  order,
  traits,
}: Pick<SpeciesProfile, 'scientificName' | 'type' | 'order' | 'traits'>):
  | string
  | null {
  const isAquatic =
    traits.includes('marine') || traits.includes('inlandWaters');
  const isRecorded =
    type === 'bird' ||
    (type === 'mammal' && !isAquatic) ||
    RECORDED_ORDERS.includes(order);
  return isRecorded ? scientificName : null;
}
