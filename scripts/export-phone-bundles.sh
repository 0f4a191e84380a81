#!/usr/bin/env bash
# Exports the production iOS and Android bundles, and checks their modules and sizes.
set -euo pipefail

maximum_bundle_bytes=7000000

EXPO_OFFLINE=1 expo export --platform ios --platform android --source-maps

for platform in ios android; do
  bundle_path=$(ls dist/_expo/static/js/$platform/*.hbc)
  node scripts/check-bundle-sources.js "$bundle_path.map"
  bundle_bytes=$(wc -c <"$bundle_path")
  if ((bundle_bytes > maximum_bundle_bytes)); then
    echo "$bundle_path has $bundle_bytes bytes, above $maximum_bundle_bytes" >&2
    exit 1
  fi
done
