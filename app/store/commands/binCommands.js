import { formatBinCode } from '../../utils/bins/binCodes';
import { aliasSchema, parseInput } from '../schemas';
import { requireBinCapacity, requireLiveRecord } from './guards';

/** Deleted bins keep their code, so a code that was ever printed is never given out again. */
function getNextBinCode(reader, zoneId) {
  return formatBinCode(reader.getHighestCodeNumber(zoneId) + 1);
}

export function createBin(transaction, { shelfId, labelAlias = null }) {
  const { zoneId } = requireLiveRecord(transaction, 'shelf', shelfId);
  const fields = {
    shelfId,
    code: getNextBinCode(transaction.reader, zoneId),
    labelAlias: parseInput(aliasSchema, labelAlias),
    createdBy: transaction.reader.getMetadata('accountId'),
  };
  // createRecord checks the role first, so a viewer gets READ_ONLY rather than OWNER_LIMIT.
  const bin = transaction.createRecord({ zoneId, type: 'bin', fields });
  requireBinCapacity(transaction, zoneId, 1);
  return { binId: bin.id, code: fields.code };
}

export function setBinAlias(transaction, { binId, labelAlias }) {
  const bin = requireLiveRecord(transaction, 'bin', binId);
  transaction.updateRecord(bin, { labelAlias: parseInput(aliasSchema, labelAlias) });
}

export function setBinTag(transaction, { binId, tagId }) {
  transaction.updateRecord(requireLiveRecord(transaction, 'bin', binId), { tagId });
}

export function assignNewBinCode(transaction, { binId }) {
  const bin = requireLiveRecord(transaction, 'bin', binId);
  const code = getNextBinCode(transaction.reader, bin.zoneId);
  transaction.updateRecord(bin, { code });
  return { code };
}
