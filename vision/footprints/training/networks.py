"""The classifier and the locator. Both take NCHW images with values from 0 to 255."""

import torch
from torch import Tensor, nn
from torch.nn import functional

CELL_SIZE = 8
PAD_MASK_VALUE_COUNT = 4


def calculate_local_mean(values: Tensor) -> Tensor:
    cells = functional.avg_pool2d(values, CELL_SIZE)
    smoothed = functional.avg_pool2d(cells, 7, stride=1, padding=3, count_include_pad=False)
    return functional.interpolate(smoothed, scale_factor=CELL_SIZE, mode="bilinear")


class ContrastNormalization(nn.Module):
    """Prepends locally normalized luminance to the colors, so that faint footprints stand out."""

    def forward(self, images: Tensor) -> Tensor:
        luminance = images.mean(1, keepdim=True)
        detail = luminance - calculate_local_mean(luminance)
        normalized = detail / (calculate_local_mean(detail.abs()) + 1.5)
        channels = torch.cat([normalized, images / 128 - 1], dim=1)
        return channels.contiguous(memory_format=torch.channels_last)


def create_convolution(
    input_channels: int, output_channels: int, stride: int = 1, kernel_size: int = 3
) -> nn.Sequential:
    padding = (kernel_size - 1) // 2
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.branch = nn.Sequential(
            create_convolution(channels, channels),
            nn.Conv2d(channels, channels, 3, padding=1, bias=False),
            nn.BatchNorm2d(channels),
        )

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(features + self.branch(features), inplace=True)


class Classifier(nn.Module):
    """Returns class logits, the logit that the toes point up, and pad mask logits."""

    def __init__(self, class_count: int) -> None:
        super().__init__()
        self.fine_stage = nn.Sequential(
            ContrastNormalization(),
            create_convolution(4, 16, stride=2),
            create_convolution(16, 32, stride=2),
            create_convolution(32, 32),
            create_convolution(32, 64, stride=2),
            ResidualBlock(64),
        )
        self.coarse_stage = nn.Sequential(
            create_convolution(64, 128, stride=2),
            ResidualBlock(128),
            create_convolution(128, 256, kernel_size=1),
        )
        self.head = nn.Linear(256, class_count + 1)
        self.fine_mask_head = nn.Sequential(
            nn.Conv2d(64, PAD_MASK_VALUE_COUNT * 4, 1), nn.PixelShuffle(2)
        )
        self.coarse_mask_head = nn.Sequential(
            nn.Conv2d(256, PAD_MASK_VALUE_COUNT * 16, 1), nn.PixelShuffle(4)
        )

    def forward(self, views: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        fine_features = self.fine_stage(views)
        coarse_features = self.coarse_stage(fine_features)
        logits = self.head(coarse_features.mean((2, 3)))
        mask_logits = self.fine_mask_head(fine_features) + self.coarse_mask_head(coarse_features)
        return logits[:, 1:], logits[:, 0], mask_logits


def create_locator() -> nn.Module:
    """Predicts per cell a center logit, the offset to the center and the log side, in cells."""
    head = nn.Conv2d(48, 4, 1)
    head.bias = nn.Parameter(torch.tensor([-4.0, 0.0, 0.0, 1.4]))
    return nn.Sequential(
        ContrastNormalization(),
        create_convolution(4, 16, stride=2),
        create_convolution(16, 32, stride=2),
        create_convolution(32, 48, stride=2),
        ResidualBlock(48),
        ResidualBlock(48),
        head,
    )
