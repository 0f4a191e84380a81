#!/usr/bin/env bash
# Fails when the OpenAPI file or the generated client differs from what the server code produces.
set -euo pipefail

previous_directory=$(mktemp -d)
trap 'rm -r "$previous_directory"' EXIT
cp -R server/openapi.json src/services/api/generated "$previous_directory"

npm run --silent generate:api
if ! diff -q "$previous_directory/openapi.json" server/openapi.json ||
  ! diff -qr "$previous_directory/generated" src/services/api/generated; then
  echo 'The generated API files were out of date. Commit the regenerated files.' >&2
  exit 1
fi
