import { shallowEqual } from "react-redux";

import { buildApiError } from "@/api/api-error";
import { uploadFile } from "@/api/send-request";
import type { AppDispatch, AppThunk } from "@/shell/store";

import { Outbox } from "./outbox";
import { outboxChanged } from "./outbox-slice";
import type { NewOutboxEntry, OutboxHandler, SendContext } from "./outbox-types";

const STORAGE_ERROR = buildApiError(
  null,
  "storage_failed",
  "This could not be saved on your phone. Free some space and try again.",
);
const SIGNED_OUT_ERROR = buildApiError(401, "not_authenticated", "Sign in again to send this.");
const PHOTO_FILE_MISSING_ERROR = buildApiError(422, "photo_file_missing", "The photo is no longer on this phone.");

export function getOutboxHandler(kind: string): AppThunk<OutboxHandler> {
  return (_dispatch, _getState, { outboxHandlers }) => {
    const handler = outboxHandlers.find((candidate) => candidate.kind === kind);
    if (!handler) throw new Error(`No outbox handler is registered for kind "${kind}"`);
    return handler;
  };
}

function createSendContext(userId: string): AppThunk<SendContext> {
  return (dispatch, _getState, { apiClient, deviceServices }) => {
    const uploadedPhotoIds = new Set<string>();
    const dispatchAsAuthor = ((action: Parameters<AppDispatch>[0]) => {
      if (apiClient.getCredentials()?.userId !== userId) throw SIGNED_OUT_ERROR;
      return dispatch(action);
    }) as AppDispatch;

    return {
      dispatch: dispatchAsAuthor,
      async uploadPhoto({ id, path }) {
        if (uploadedPhotoIds.has(id)) return;
        const part = await deviceServices.photos.getUploadPart(path);
        if (!part) throw PHOTO_FILE_MISSING_ERROR;
        await dispatchAsAuthor(uploadFile("/api/v1/photos", part, { id }));
        uploadedPhotoIds.add(id);
      },
    };
  };
}

/** Loads the entries of `userId`. Sending starts with sendOutboxNow. */
export function openOutbox(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const getHandler = (kind: string): OutboxHandler => dispatch(getOutboxHandler(kind));
    const sendContext = dispatch(createSendContext(userId));
    const outbox = new Outbox({
      userId,
      getHandler,
      sendBatch: ([first, ...rest]) =>
        getHandler(first.kind).sendPayloads([first.payload, ...rest.map((entry) => entry.payload)], sendContext),
      deletePhoto: services.deviceServices.photos.deletePhoto,
      onChange(entries) {
        const listedEntries = entries.filter((entry) => !getHandler(entry.kind).isTransient);
        if (!shallowEqual(listedEntries, getState().outbox.entries)) dispatch(outboxChanged(listedEntries));
      },
    });
    dispatch(closeOutbox());
    await outbox.open();
    services.outbox = outbox;
  };
}

export function closeOutbox(): AppThunk {
  return (dispatch, _getState, services) => {
    services.outbox?.close();
    services.outbox = null;
    dispatch(outboxChanged([]));
  };
}

function writeToOutbox(write: (outbox: Outbox) => Promise<void>): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { outbox }) => {
    if (!outbox) throw new Error("The outbox is closed because no user is signed in");
    try {
      await write(outbox);
    } catch {
      throw STORAGE_ERROR;
    }
  };
}

/** Show the write as saved only after this resolves. It rejects with an ApiError if storage fails. */
export function enqueueEntry<Payload>(
  handler: OutboxHandler<Payload>,
  entry: NewOutboxEntry<NoInfer<Payload>>,
): AppThunk<Promise<void>> {
  return writeToOutbox((outbox) => outbox.addEntry(handler.kind, entry));
}

export function discardEntry(entryId: string): AppThunk<Promise<void>> {
  return writeToOutbox((outbox) => outbox.discardEntry(entryId));
}

export function sendOutboxNow(): AppThunk {
  return (_dispatch, _getState, { outbox }) => outbox?.sendNow();
}
