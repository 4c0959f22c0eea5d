#!/usr/bin/env bash
# Reduces Inter to Latin letters, punctuation and currency signs. Needs fonttools.
set -euo pipefail
cd "$(dirname "$0")"

package_directory=$(mktemp -d)
trap 'rm -rf "$package_directory"' EXIT
archive_name=$(npm pack --silent --pack-destination "$package_directory" @expo-google-fonts/inter@0.4.3)
tar -xzf "$package_directory/$archive_name" -C "$package_directory" --strip-components 1

for weight in 400Regular 600SemiBold; do
  pyftsubset "$package_directory/$weight/Inter_$weight.ttf" \
    --unicodes='20-7E,A0-24F,300-36F,1E00-1EFF,2010-2044,20A0-20C0,2122,2190-2193,2212' \
    --layout-features+=tnum --name-IDs='*' --output-file="Inter_$weight.ttf"
done
cp "$package_directory/LICENSE_FONT" OFL.txt
