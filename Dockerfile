FROM node:24-trixie-slim AS build
WORKDIR /src
COPY . .
RUN npm ci && npm pack

FROM node:24-trixie-slim
# For `reseller backup` and `restore`. Its version must not be older than the database's.
RUN apt-get update && apt-get install --yes --no-install-recommends postgresql-client-17 && rm -rf /var/lib/apt/lists/*
WORKDIR /opt/reseller
COPY --from=build /src/dropshipping-reseller-*.tgz /tmp/
RUN npm install --omit=dev /tmp/dropshipping-reseller-*.tgz && rm /tmp/*.tgz && install -d -o node /data /backups
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data NODE_ENV=production
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["node", "--max-semi-space-size=16", "--heap-growing-percent=50", "node_modules/dropshipping-reseller/dist/main.js"]
CMD ["serve"]
