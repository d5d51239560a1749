import {createSlice, PayloadAction} from '@reduxjs/toolkit';
import {ParseKeys} from 'i18next';
import {Tables} from '../../models/tables';
import {storageEvents} from './storageSlice';
import {isTableEdit} from './tablesSlice';

export interface UndoOffer {
  /** Says what the tap did. */
  message: ParseKeys;
  /** The tables that it changed. */
  before: Partial<Tables>;
}

/** Any other change ends the offer, so going back to `before` undoes that one tap alone. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: null as UndoOffer | null,
  reducers: {
    offered: (_, {payload}: PayloadAction<UndoOffer>) => payload,
    withdrawn: () => null,
  },
  extraReducers: builder =>
    builder
      .addCase(storageEvents.erased, () => null)
      .addCase(storageEvents.loaded, (offer, {payload}) =>
        Object.keys(offer?.before ?? {}).some(name => name in payload.tables)
          ? null
          : offer,
      )
      .addMatcher(isTableEdit, () => null),
});

export const undoEvents = undoSlice.actions;
