# Needs DOMAIN and POSTGRES_PASSWORD, in the environment or in .env. See docs/operating.md.
x-reseller: &reseller
  build: .
  restart: unless-stopped
  init: true
  stop_grace_period: 35s
  env_file: [{ path: .env, required: false }]
  environment:
    PUBLIC_URL: https://${DOMAIN:?Set DOMAIN, such as shop.example.com}
    DATABASE_URL: postgres://reseller:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD to letters and digits}@postgres/reseller
    REDIS_URL: redis://redis
    TRUSTED_PROXIES: "1"
  volumes: [files:/data, backups:/backups]
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_started }

services:
  api:
    <<: *reseller
    command: serve --no-worker
  worker:
    <<: *reseller
    command: worker
  postgres:
    image: postgres:17
    restart: unless-stopped
    command: -c max_connections=200 -c shared_buffers=512MB -c random_page_cost=1.1
    shm_size: 512mb
    environment:
      POSTGRES_USER: reseller
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    volumes: [database:/var/lib/postgresql/data]
    healthcheck: { test: pg_isready -h 127.0.0.1 -U reseller, interval: 2s, retries: 30 }
  redis:
    image: redis:8
    restart: unless-stopped
    command: --maxmemory-policy noeviction
  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to api:3000
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]

volumes:
  files:
  backups:
  database:
  certificates:
