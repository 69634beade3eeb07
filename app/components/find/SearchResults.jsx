import { useEffect, useMemo, useRef } from 'react';

import FindList from './FindList';
import NoMatchCard from './NoMatchCard';
import NoMatchState from './NoMatchState';
import ResultCard from './ResultCard';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useFindActions } from '../../hooks/useFindActions';
import { selectCanEdit, selectWritableZones } from '../../store/selectors';
import { findSharedAliasBinIds } from '../../utils/search/binLists';
import { parseQuery } from '../../utils/search/parseQuery';
import Button from '../Button';
import SectionHeader from '../SectionHeader';

/** Returns "3 items in 2 bins", or "2 bins" when only labels match. */
function summarizeResults(t, results) {
  const itemCount = results.filter((result) => result.itemId !== null).length;
  const bins = t('common.binCount', { count: new Set(results.map((result) => result.binId)).size });
  if (itemCount === 0) return bins;
  if (itemCount < results.length) return t('find.resultCount', { count: results.length });
  return t('find.summary', { items: t('common.itemCount', { count: itemCount }), bins });
}

export default function SearchResults({ query, results, selectedBinId, onOpenBin }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { guideToResults, addItemToBin, putBackItem } = useFindActions();
  const listRef = useRef(null);
  const terms = useMemo(() => parseQuery(query), [query]);
  const summary = useMemo(() => summarizeResults(t, results), [t, results]);
  const sharedAliasBinIds = useMemo(() => findSharedAliasBinIds(snapshot.bins), [snapshot.bins]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const onAdd = selectWritableZones(snapshot).length > 0 ? () => addItemToBin(query) : undefined;
  if (results.length === 0) return <NoMatchState query={query} onAdd={onAdd} />;

  const header = results[0].isSuggestion ? (
    <>
      <NoMatchCard query={query} onAdd={onAdd} />
      <SectionHeader title={t('find.suggestions')} />
    </>
  ) : (
    <SectionHeader title={summary}>
      {results.length > 1 && (
        <Button
          isCompact
          variant="plain"
          label={t('find.guideToAll')}
          onPress={() => guideToResults(results, query)}
        />
      )}
    </SectionHeader>
  );

  function renderResult({ item: result }) {
    const bin = snapshot.binsById.get(result.binId);
    const item = bin.items.find(({ id }) => id === result.itemId);
    return (
      <ResultCard
        bin={bin}
        item={item}
        terms={terms}
        hasSharedAlias={sharedAliasBinIds.has(bin.id)}
        isSelected={bin.id === selectedBinId}
        onOpen={() => onOpenBin(bin.id)}
        onGuide={() => guideToResults([result], query)}
        onPutBack={selectCanEdit(snapshot, bin.zoneId) ? () => putBackItem(item) : undefined}
      />
    );
  }

  return (
    <FindList
      ref={listRef}
      data={results}
      keyExtractor={(result) => result.itemId ?? result.binId}
      ListHeaderComponent={header}
      renderItem={renderResult}
    />
  );
}
