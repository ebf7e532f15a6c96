"""Assembles a home's export as a ZIP that is generated while it is sent."""

import logging

from zipstream import ZipStream

from lintel.core.storage import Storage
from lintel.exports.archive.file_names import PathAllocator
from lintel.exports.archive.records import HomeRecords
from lintel.exports.archive.tables import TableFormatter
from lintel.exports.archive.transcripts import format_transcript
from lintel.ideas.schemas import ConversationRead

logger = logging.getLogger(__name__)


def create_archive_stream(records: HomeRecords, storage: Storage) -> ZipStream:
    """Return a sized iterable of the ZIP's bytes, which reads each document chunk by chunk."""
    # PDFs and photos are compressed already. Without compression the size is known in advance.
    archive = ZipStream(sized=True)
    allocator = PathAllocator()
    document_paths = {
        document.id: allocator.allocate_document_path(document) for document in records.documents
    }
    for file_name, content in TableFormatter(records, document_paths).format_tables().items():
        archive.add(content, file_name)
    for conversation in map(ConversationRead.model_validate, records.conversations):
        if conversation.messages:
            name = conversation.title or conversation.messages[0].text
            path = allocator.allocate_path("ideas", name, ".txt")
            archive.add(format_transcript(conversation), path)
    for document in records.documents:
        try:
            archive.add_path(storage.get_path(document.storage_key), document_paths[document.id])
        except FileNotFoundError:
            # One deleted or lost file must not keep the owner from exporting the others.
            logger.warning("Export omits document id=%s: its file is missing", document.id)
    return archive
