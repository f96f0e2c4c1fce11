packages:
  - packages/*
  - e2e
  - bench

# Two days, in minutes: most hijacked releases are withdrawn before they can be installed.
minimumReleaseAge: 2880
