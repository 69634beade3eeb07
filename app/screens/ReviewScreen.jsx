import { useState } from 'react';

import RemovedBinState from '../components/bins/RemovedBinState';
import ReviewView from '../components/capture/ReviewView';
import { useSnapshot } from '../context/InventoryContext';

export default function ReviewScreen({ navigation, route }) {
  const currentBin = useSnapshot().binsById.get(route.params.binId);
  // When a sync deletes the bin, Review stays open, and Save offers to restore it.
  const [openedBin] = useState(currentBin);
  const bin = currentBin ?? openedBin;

  return bin ? <ReviewView bin={bin} /> : <RemovedBinState onClose={navigation.goBack} />;
}
