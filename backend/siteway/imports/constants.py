from datetime import timedelta

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
# Includes empty rows.
MAX_SCANNED_ROW_COUNT = 3 * MAX_ROW_COUNT
MAX_COLUMN_COUNT = 256
HEADER_SEARCH_ROW_COUNT = 50

# A workbook of 50,000 users expands about tenfold, to 20 MB.
MAX_EXPANDED_BYTES = 100 * 1024 * 1024
MAX_EXPANSION_RATIO = 50

BATCH_SIZE = 1000
PENDING_JOB_TIMEOUT = timedelta(minutes=30)
JOB_RETENTION = timedelta(days=7)
