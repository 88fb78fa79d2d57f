import { found } from '../http/api-error.js';

// FOR UPDATE would also hold up every new order and listing that merely refers to the row.
export const FOR_EDITING = { mode: 'for_no_key_update' };

/** Locks a row until the transaction ends, or refuses with 404. */
export const lockRow = async (tx, entity, id, thing) =>
  found(await tx.of(entity).findOne({ where: { id }, lock: FOR_EDITING }), thing);
