DEFAULT_DAY_COUNT = 14
# Two years, one of which may be a leap year.
MAX_DAY_COUNT = 731
# These keep a chart at 62 points or fewer.
MAX_DAY_COUNT_FOR_DAY_BUCKETS = 62
MAX_DAY_COUNT_FOR_WEEK_BUCKETS = 366
